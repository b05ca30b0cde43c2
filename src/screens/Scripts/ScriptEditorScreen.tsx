import { Pending } from '@/components';

export const ScriptEditorScreen = () => <Pending />;
