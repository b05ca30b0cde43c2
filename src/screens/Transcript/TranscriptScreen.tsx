import { Pending } from '@/components';

export const TranscriptScreen = () => <Pending />;
