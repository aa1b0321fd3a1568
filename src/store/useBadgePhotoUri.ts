import { useServices } from './StoreProvider';
import type { Badge } from '../types/badge';

export function useBadgePhotoUri({ photoFileName }: Badge): string | null {
  const { fileStorage } = useServices();
  return photoFileName === null ? null : fileStorage.getPhotoUri(photoFileName);
}
