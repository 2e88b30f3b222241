module.exports = (config) => ({
  type: 'device-activity-monitor',
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: {
    'com.apple.developer.family-controls': true,
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
