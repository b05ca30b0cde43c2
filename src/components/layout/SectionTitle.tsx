import { AppText } from '../display/AppText';

/** Names a group of rows or cards, below the screen's own title. */
export const SectionTitle = ({ children }: { children: string }) => (
  <AppText role="heading" aria-level={2} variant="bodyStrong" color="textSoft">
    {children}
  </AppText>
);
