import { useState } from 'react';
import { ColourMixer as Mixer } from '@/components/controls/ColourMixer';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { type ColourChoice, useEditor } from '../editor';

/** Takes the panel's place, so that the video shows each colour as it is mixed. All of it is one undo step. */
export function ColourMixer({ choice }: { choice: ColourChoice }) {
  const { colourChoice, newGesture } = useEditor();
  const [group] = useState(newGesture);
  const close = () => colourChoice.set(null);
  useAndroidBack(close);
  return <Mixer value={choice.value} onChange={(hex) => choice.onChange(hex, group)} onDone={close} />;
}
