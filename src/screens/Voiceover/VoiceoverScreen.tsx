import { Pending } from '@/components';

export const VoiceoverScreen = () => <Pending />;
