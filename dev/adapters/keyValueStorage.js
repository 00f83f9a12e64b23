/** A KeyValueStorage in the part of localStorage that `namespace` names. */
export function createKeyValueStorage(namespace) {
  const prefix = `${namespace}/`;
  return {
    getItem: async name => localStorage.getItem(prefix + name),
    setItem: async (name, value) => localStorage.setItem(prefix + name, value),
    removeItem: async name => localStorage.removeItem(prefix + name),
    listNames: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
