import { requestPermission } from './permissions';
import { createElement } from './systemUi';

const chooseFiles = limit =>
  new Promise(resolve => {
    const input = createElement('input', {
      type: 'file',
      accept: 'image/*,.heic',
      multiple: limit > 1,
      onchange: () => resolve([...input.files].slice(0, limit)),
      oncancel: () => resolve([]),
    });
    input.click();
  });

export const pickPhotos = async ({ source, limit }) => {
  const isCamera = source === 'camera';
  if (isCamera && (await requestPermission('camera')) !== 'granted') {
    return { status: 'denied' };
  }
  const files = await chooseFiles(isCamera ? 1 : limit);
  if (files.length === 0) {
    return { status: 'cancelled' };
  }
  const photos = files.map(file => ({ uri: URL.createObjectURL(file), file }));
  return { status: 'success', photos };
};
