/**
 * Returns true when the permission `name` is granted, after asking for it if
 * needed. The system shows no prompt for one that the user has refused for good.
 */
export async function ensurePermission(permissions, name) {
  return (
    (await permissions.checkPermission(name)) === 'granted' ||
    (await permissions.requestPermission(name)) === 'granted'
  );
}
