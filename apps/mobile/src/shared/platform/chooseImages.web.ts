import type { PickedFile } from '../services/photos';

/** expo-image-picker's web version drops a whole selection if the browser knows no type for one file, as with HEIC. */
export function chooseImages(most: number): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: most > 1,
    hidden: true,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file), name: file.name })));
      input.remove();
    };
    document.body.appendChild(input).click();
  });
}
