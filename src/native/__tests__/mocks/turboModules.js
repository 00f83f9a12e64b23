import { TurboModuleRegistry } from 'react-native';

/** Serves native modules to libraries that are loaded after this call. */
export function registerTurboModules(modulesByName) {
  for (const methodName of ['get', 'getEnforcing']) {
    const getModule = TurboModuleRegistry[methodName];
    TurboModuleRegistry[methodName] = name =>
      modulesByName[name] ?? getModule(name);
  }
}
