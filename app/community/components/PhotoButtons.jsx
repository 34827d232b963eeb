import { useQuery } from '@tanstack/react-query';
import { Button } from '@/components/ui/Button';
import { useAttempt } from '@/hooks/useAttempt';
import { allowedSources, pickPhoto } from '@/src/services/community/photo-picker';

const BUTTONS = {
  library: { title: 'Add photo', icon: 'image-outline' },
  camera: { label: 'Take photo', icon: 'camera-outline' },
};

/** A button for each source of photos that the user has not denied. */
export function PhotoButtons({ disabled, onPick }) {
  const attempt = useAttempt();
  const sources = useQuery({ queryKey: ['photo-sources'], queryFn: allowedSources });

  async function pick(source) {
    const photo = await pickPhoto(source);
    await (photo ? onPick(photo) : sources.refetch());
  }

  return sources.data?.map((source) => (
    <Button
      key={source}
      {...BUTTONS[source]}
      disabled={disabled}
      onPress={() => attempt(() => pick(source))}
    />
  ));
}
