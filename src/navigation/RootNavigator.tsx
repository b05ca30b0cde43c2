import { useCallback } from 'react';
import { Pending } from '@/components';
import { WorkspaceContext } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { useStore } from '@/hooks/useStore';
import { ExportHost } from '@/providers/ExportHost';
import { ProjectsHost } from '@/providers/ProjectsHost';
import { QueueHost } from '@/providers/QueueHost';
import { TranslationHost } from '@/providers/TranslationHost';
import { CutsScreen } from '@/screens/Cuts/CutsScreen';
import { EditorScreen } from '@/screens/Editor/EditorScreen';
import { ExportBatchScreen } from '@/screens/Export/ExportBatchScreen';
import { ExportScreen } from '@/screens/Export/ExportScreen';
import { FontsScreen } from '@/screens/Fonts/FontsScreen';
import { DeviceCheckScreen } from '@/screens/Settings/DeviceCheckScreen';
import { InvoiceEditorScreen } from '@/screens/Invoices/InvoiceEditorScreen';
import { InvoicesScreen } from '@/screens/Invoices/InvoicesScreen';
import { EarlierScreen } from '@/screens/Earlier/EarlierScreen';
import { KitsScreen } from '@/screens/Kits/KitsScreen';
import { KitScreen } from '@/screens/Kits/KitScreen';
import { BackupScreen } from '@/screens/Backup/BackupScreen';
import { ReplaceVideoScreen } from '@/screens/ReplaceVideo/ReplaceVideoScreen';
import { KeySetupScreen } from '@/screens/KeySetup/KeySetupScreen';
import { LanguagesScreen } from '@/screens/Languages/LanguagesScreen';
import { PaywallScreen } from '@/screens/Paywall/PaywallScreen';
import { ScriptBriefScreen } from '@/screens/Scripts/ScriptBriefScreen';
import { ScriptEditorScreen } from '@/screens/Scripts/ScriptEditorScreen';
import { ScriptsScreen } from '@/screens/Scripts/ScriptsScreen';
import { MakeVideoScreen } from '@/screens/MakeVideo/MakeVideoScreen';
import { ScriptVoiceScreen } from '@/screens/Scripts/ScriptVoiceScreen';
import { TeleprompterScreen } from '@/screens/Scripts/teleprompter/TeleprompterScreen';
import { ImagesScreen } from '@/screens/Tools/ImagesScreen';
import { ParallaxScreen } from '@/screens/Tools/ParallaxScreen';
import { VoiceoverScreen } from '@/screens/Tools/VoiceoverScreen';
import { TranscriptScreen } from '@/screens/Transcript/TranscriptScreen';
import { aiKeyOf, settingsOf } from '@/services/settings';
import type { Workspace } from '@/services/workspace';
import { Screens, Stack } from './Screens';
import { Tabs } from './Tabs';

/** iOS goes back at a swipe from the first 50 points, where the editor has handles and sliders. */
const NARROW_SWIPE = { gestureResponseDistance: 12 };

/** Every screen of a signed-in account. */
export function RootNavigator({ workspace }: { workspace: Workspace }) {
  const settings = settingsOf(workspace);
  const keySetupSeen = useStore(settings, (value) => value.keySetupSeen);
  const opened = useLoaded(
    useCallback(() => Promise.all([settings.ready, aiKeyOf(workspace).ready]), [settings, workspace]),
  );
  if (!opened.value) return <Pending error={opened.error} />;
  return (
    <WorkspaceContext value={workspace}>
      <Screens
        hosts={
          <>
            <ProjectsHost />
            <QueueHost />
            <ExportHost />
            <TranslationHost />
          </>
        }
      >
        {keySetupSeen ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Transcript" component={TranscriptScreen} />
            <Stack.Screen name="Cuts" component={CutsScreen} />
            <Stack.Screen name="Languages" component={LanguagesScreen} />
            <Stack.Screen name="Editor" component={EditorScreen} options={NARROW_SWIPE} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="ExportBatch" component={ExportBatchScreen} />
            <Stack.Screen name="Earlier" component={EarlierScreen} />
            <Stack.Screen name="Kits" component={KitsScreen} />
            <Stack.Screen name="Kit" component={KitScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="ReplaceVideo" component={ReplaceVideoScreen} />
            <Stack.Screen name="Fonts" component={FontsScreen} />
            <Stack.Screen name="DeviceCheck" component={DeviceCheckScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Scripts" component={ScriptsScreen} />
            <Stack.Screen name="ScriptBrief" component={ScriptBriefScreen} />
            <Stack.Screen name="ScriptEditor" component={ScriptEditorScreen} />
            <Stack.Screen name="ScriptVoice" component={ScriptVoiceScreen} />
            <Stack.Screen name="Teleprompter" component={TeleprompterScreen} />
            <Stack.Screen name="MakeVideo" component={MakeVideoScreen} />
            <Stack.Screen name="Voiceover" component={VoiceoverScreen} />
            <Stack.Screen name="Images" component={ImagesScreen} />
            <Stack.Screen name="Parallax" component={ParallaxScreen} />
            <Stack.Screen name="Invoices" component={InvoicesScreen} />
            <Stack.Screen name="InvoiceEditor" component={InvoiceEditorScreen} />
            <Stack.Screen name="KeySetup" component={KeySetupScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={KeySetupScreen} />
        )}
      </Screens>
    </WorkspaceContext>
  );
}
