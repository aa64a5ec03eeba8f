/** npm runs every script from the project's root. */
export const PROJECT_ROOT = process.cwd();
