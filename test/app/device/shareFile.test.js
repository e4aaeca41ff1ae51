import { NativeModules } from 'react-native';
import { shareFile } from '../../../device/shareFile.js';

const FILE = { fileName: 'statement-2027-01.pdf', mimeType: 'application/pdf', base64: 'JVBERi0=' };
const { RNShare } = NativeModules;

test('the file is shared under its own name, from internal storage', async () => {
  await shareFile(FILE);
  expect(RNShare.open.mock.lastCall[0]).toMatchObject({
    urls: ['data:application/pdf;base64,JVBERi0='],
    filenames: ['statement-2027-01.pdf'],
    useInternalStorage: true,
  });
});

test('dismissing the share sheet is not an error', async () => {
  RNShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
  await expect(shareFile(FILE)).resolves.toBeUndefined();
});

test('a native failure rejects', async () => {
  RNShare.open.mockRejectedValueOnce(new Error('no data'));
  await expect(shareFile(FILE)).rejects.toThrow('no data');
});
