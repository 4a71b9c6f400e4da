/** Creates a Router that sends every question to `route`. */
export function createFakeRouter(route) {
  return { classify: async () => route };
}
