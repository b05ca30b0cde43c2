import { Image } from 'react-native';
import mark from '@/assets/images/mark.png';

export const Logo = ({ size }: { size: number }) => (
  <Image source={mark} aria-hidden style={{ width: size, height: size }} />
);
