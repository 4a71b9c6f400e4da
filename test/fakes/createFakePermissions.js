/**
 * Creates a permissions service over `statuses`, which a test may change later.
 * A name without a status is undetermined, and its prompt ends in `promptResult`.
 */
export function createFakePermissions(statuses = {}, promptResult = 'granted') {
  return {
    statuses,
    checkPermission: async name => statuses[name] ?? 'undetermined',
    requestPermission: jest.fn(async name => {
      statuses[name] ??= promptResult;
      return statuses[name];
    }),
    openSystemSettings: jest.fn().mockResolvedValue(),
  };
}
