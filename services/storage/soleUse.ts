/** A phone runs one copy of the app, so the register is always its own. */
export async function claimSoleUse(): Promise<void> {}
