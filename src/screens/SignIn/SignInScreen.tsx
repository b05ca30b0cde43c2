import { Pending } from '@/components';

export const SignInScreen = () => <Pending />;
