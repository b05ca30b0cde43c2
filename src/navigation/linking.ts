import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from './routes';

/** Gives each screen an address in a browser, so that Back and reloading work. */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Welcome: 'welcome',
      Tabs: { screens: { Home: '', Queue: 'queue', Tools: 'tools', Settings: 'settings' } },
      KeySetup: 'key',
      Paywall: 'pro',
      Transcript: 'projects/:projectId/transcript',
      Cuts: 'projects/:projectId/cuts',
      Languages: 'projects/:projectId/languages',
      Editor: 'projects/:projectId/editor',
      Export: 'projects/:projectId/export',
      ExportBatch: 'export',
      Earlier: 'projects/:projectId/earlier',
      Kits: 'kits',
      Kit: 'kits/:kitId',
      Backup: 'backup',
      ReplaceVideo: 'projects/:projectId/replace-video',
      Fonts: 'fonts',
      DeviceCheck: 'device-check',
      Scripts: 'scripts',
      ScriptBrief: 'new-script',
      ScriptVoice: 'voice',
      ScriptEditor: 'scripts/:scriptId',
      Teleprompter: 'scripts/:scriptId/teleprompter',
      Voiceover: 'voiceover',
      MakeVideo: 'make-video/:from/:id',
      Images: 'images',
      Parallax: '3d-clip',
      Invoices: 'invoices',
      InvoiceEditor: 'invoices/:invoiceId',
    },
  },
  // Other parameters can hold the user's text, which a reload would send to the server.
  getPathFromState: (state, options) => getPathFromState(state, options).split('?')[0]!,
};
