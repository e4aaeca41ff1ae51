// Makes `npm run ios` install the gems and pods when they are missing or out of date.
module.exports = { project: { ios: { automaticPodsInstallation: true } } };
