const passwordsByService = new Map<string, string>();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'};

export const setGenericPassword = jest.fn(async (_username, password, {service}) => {
  passwordsByService.set(service, password);
});

export async function getGenericPassword({service}: {service: string}) {
  return passwordsByService.has(service) && {password: passwordsByService.get(service)};
}

export async function resetGenericPassword({service}: {service: string}) {
  return passwordsByService.delete(service);
}
