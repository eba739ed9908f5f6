module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // For zod.
    '@babel/plugin-transform-export-namespace-from',
    ['babel-plugin-transform-inline-environment-variables', { include: ['FOREWORD_SERVER_URL'] }],
    // This one must come last.
    'react-native-worklets/plugin',
  ],
};
