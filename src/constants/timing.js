/** Time in which a question's ink fades away. The answer starts when it ends. */
export const DISSOLVE_DURATION_MS = 600;

/** Idle times after pen-up, of which the user chooses one; the first is the default. */
export const QUESTION_DELAYS_MS = [1500, 3000, 5000];
