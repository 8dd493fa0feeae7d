import { newId } from './newId';

const KEY = 'tab-id';

export const TAB_ID: string = sessionStorage.getItem(KEY) ?? newId();

// Stored only across a reload, since a duplicated tab starts with a copy of this one's storage.
sessionStorage.removeItem(KEY);
window.addEventListener('pagehide', () => sessionStorage.setItem(KEY, TAB_ID));
window.addEventListener('pageshow', () => sessionStorage.removeItem(KEY));
