import { Pending } from '@/components';

export const ScriptBriefScreen = () => <Pending />;
