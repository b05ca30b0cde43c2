import { Pending } from '@/components';

export const ScriptVoiceScreen = () => <Pending />;
