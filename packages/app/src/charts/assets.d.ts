declare module '*.ttf' {
  const asset: import('@shopify/react-native-skia').DataSourceParam;
  export default asset;
}
