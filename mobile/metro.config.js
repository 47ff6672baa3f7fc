const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../rules'));

// Paper draws its own icons from an icon font. Ours come from Lucide.
config.resolver.resolveRequest = (context, name, platform) =>
  name === '@react-native-vector-icons/material-design-icons'
    ? { type: 'sourceFile', filePath: path.join(__dirname, 'src/theme/PaperIcon.js') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
