// The native half of react-native-permissions. Its 'denied' means that a prompt
// can still be shown, and 'blocked' that it cannot.

const short = permission => permission.split('.').pop();

export function createFakePermissions() {
  const permissions = {
    /** By the last part of a permission's name. The rest are granted. */
    statuses: {},
    refusing: [],
    precise: true,
    prompts: [],
    openedPages: [],

    module: {
      check: async name => permissions.statuses[short(name)] ?? 'granted',
      async request(name) {
        const key = short(name);
        if (permissions.statuses[key] === 'denied') {
          permissions.prompts.push(key);
          const refused = permissions.refusing.includes(key);
          permissions.statuses[key] = refused ? 'blocked' : 'granted';
        }
        return permissions.module.check(name);
      },
      requestMultiple: names =>
        Promise.all(names.map(permissions.module.request)),
      checkLocationAccuracy: async () =>
        permissions.precise ? 'full' : 'reduced',
      openSettings: async page => void permissions.openedPages.push(page),
    },
  };
  return permissions;
}
