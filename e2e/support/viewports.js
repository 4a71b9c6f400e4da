/** The sizes at which each acceptance flow runs. */
export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1194, height: 834 },
};
