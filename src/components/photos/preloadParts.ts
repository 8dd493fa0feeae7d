/** Call once the first screen is up. A phone app has every part installed, so only the web's twin has work to do. */
export function preloadParts(): void {}
