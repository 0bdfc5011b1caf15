const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: /[/\\]server[/\\]\.(venv|storage|mypy_cache)[/\\]/,
    // The `@/` path of tsconfig.json.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        context,
        moduleName.replace(/^@\//, `${__dirname}/src/`),
        platform,
      ),
  },
});
