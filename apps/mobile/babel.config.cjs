// Babel is what writes the backend's address into the app, so a bad one is stopped here.
function requireHttpsAddress(address = '') {
  if (address.startsWith('https://') && URL.canParse(address)) return;
  throw new Error(
    "A release build needs EXPO_PUBLIC_API_URL set to the backend's HTTPS address, such as " +
      `https://reports.example.com, because phones refuse plain HTTP. It is ${address ? `"${address}"` : 'not set'}.`,
  );
}

module.exports = (api) => {
  const forRelease = api.caller((caller) => caller?.isDev === false && caller.platform !== 'web');
  if (forRelease) requireHttpsAddress(process.env.EXPO_PUBLIC_API_URL);
  return { presets: ['babel-preset-expo'] };
};
