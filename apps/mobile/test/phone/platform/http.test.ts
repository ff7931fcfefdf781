// axios runs over React Native's real XMLHttpRequest here, and only the native side of it is a stand-in.
import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { DeviceEventEmitter } from 'react-native';

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  require('@jest/globals').jest.requireActual('react-native/Libraries/Network/RCTNetworking.ios'),
);
jest.mock('react-native/Libraries/Network/NativeNetworkingIOS', () => {
  const { fn } = require('@jest/globals').jest;
  return { __esModule: true, default: { sendRequest: fn(), abortRequest: fn() } };
});

// axios chooses its transport as it loads.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
const { createHttpApi }: typeof import('@shared/api/httpApi') = require('@shared/api/httpApi');
const native = require('react-native/Libraries/Network/NativeNetworkingIOS').default;

const ADDRESS = 'https://reports.example.com';
const REQUEST_ID = 1;
const base64 = (text: string) => Buffer.from(text).toString('base64');

async function sentRequest() {
  await waitFor(() => expect(native.sendRequest).toHaveBeenCalled());
  const [request, onCreated] = native.sendRequest.mock.lastCall;
  onCreated(REQUEST_ID);
  return request;
}

async function answer(status: number, body: string) {
  const request = await sentRequest();
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, status, {}, request.url]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, body]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, null, false]);
  return request;
}

test('a photo goes as exactly its bytes, with the content type that Android insists on', async () => {
  const id = randomUUID();
  const bytes = Uint8Array.from(Buffer.from('..photo..')).subarray(2, -2);
  const uploading = createHttpApi(ADDRESS).uploadPicture('token', id, bytes);
  expect(await answer(200, JSON.stringify({ id, remoteUrl: `/files/${id}` }))).toMatchObject({
    url: `${ADDRESS}/photos?id=${id}`,
    data: { base64: base64('photo') },
    headers: { 'content-type': 'application/octet-stream', authorization: 'Bearer token' },
    incrementalUpdates: true,
  });
  await expect(uploading).resolves.toMatchObject({ id });
});

test('a report arrives as bytes', async () => {
  const downloading = createHttpApi(ADDRESS).downloadReport('token', randomUUID());
  await answer(200, base64('%PDF-1.4'));
  expect(String(Buffer.from(await downloading))).toBe('%PDF-1.4');
});

test('a refusal that arrives as bytes keeps its message', async () => {
  const downloading = createHttpApi(ADDRESS).downloadReport('token', randomUUID());
  await answer(404, base64(JSON.stringify({ error: { code: 'not_found', message: 'There’s none.' } })));
  await expect(downloading).rejects.toMatchObject({ failure: { status: 404, message: 'There’s none.' } });
});

test('a request that is never answered is given up natively too', async () => {
  native.sendRequest.mockImplementationOnce((_request: object, onCreated: (id: number) => void) =>
    onCreated(REQUEST_ID),
  );
  await expect(createHttpApi(ADDRESS, 1).requestCode('sam@example.com')).rejects.toMatchObject({
    failure: { kind: 'noAnswer' },
  });
  expect(native.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
