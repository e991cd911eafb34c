export function createFakePermissions() {
  let status = 'granted';

  const permissions = {
    openSettingsCount: 0,
    checkBluetooth: async () => status,
    async requestBluetooth() {
      if (status === 'undetermined') {
        status = 'granted';
      }
      return status;
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
    setStatus(nextStatus) {
      status = nextStatus;
    },
  };
  return permissions;
}
