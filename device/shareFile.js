import Share from 'react-native-share';

export async function shareFile({ fileName, mimeType, base64 }) {
  await Share.open({
    // With the singular `url` and `filename`, Android appends a second extension to the name.
    urls: [`data:${mimeType};base64,${base64}`],
    filenames: [fileName],
    type: mimeType,
    // The library's FileProvider covers the internal cache, but not the default external one.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
