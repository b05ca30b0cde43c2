export { aiKeyOf } from './aiKey';
export { withTerms } from './glossary';
export { loadInterfaceLanguage, setInterfaceLanguage } from './interfaceLanguage';
export { settingsOf } from './settings';
