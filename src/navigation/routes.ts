import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { CutOffer } from '@/captions/cuts';

export type TabRoutes = { Home: undefined; Queue: undefined; Tools: undefined; Settings: undefined };

export type Routes = {
  SignIn: undefined;
  /** Key setup as the first step after signing in. */
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  KeySetup: undefined;
  /** `reason` is the key of a message that says which limit was met. */
  Paywall: { reason?: string } | undefined;
  Transcript: { projectId: string };
  /** `offers` opens a list of cuts to approve. */
  Cuts: { projectId: string; offers?: CutOffer[] };
  Languages: { projectId: string };
  Editor: { projectId: string };
  Export: { projectId: string };
  ExportBatch: undefined;
  Earlier: { projectId: string };
  Kits: undefined;
  Kit: { kitId: string };
  Backup: undefined;
  ReplaceVideo: { projectId: string };
  Fonts: undefined;
  DeviceCheck: undefined;
  Scripts: undefined;
  ScriptBrief: undefined;
  ScriptEditor: { scriptId: string };
  ScriptVoice: undefined;
  Teleprompter: { scriptId: string };
  Voiceover: { text?: string } | undefined;
  MakeVideo: { from: 'script' | 'voiceover'; id: string };
  Images: undefined;
  Parallax: undefined;
  Invoices: undefined;
  InvoiceEditor: { invoiceId: string };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
