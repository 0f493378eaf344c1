import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { deviceImages } from '../../../src/services/device/deviceImages';

jest.mock('expo-image', () => ({
  Image: Object.assign(
    jest.fn(() => null),
    { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
  ),
}));

function renderImage(source) {
  render(<deviceImages.Image {...source} alt="Diagram" contentFit="cover" style={null} />);
  return Image.mock.lastCall[0];
}

test('requests an image with its headers and caches it by key', () => {
  const source = {
    uri: 'https://campus.example/attachments/1',
    headers: { Authorization: 'Bearer secret' },
    cacheKey: '1:thumbnail',
  };
  expect(renderImage(source)).toMatchObject({ source, cachePolicy: 'memory-disk' });
});

test('does not cache an image without a key', () => {
  expect(renderImage({ uri: 'file:///preview' })).toMatchObject({ cachePolicy: 'none' });
});

test('clears both caches', async () => {
  await deviceImages.clearCache();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
