import { useRecords } from '@shared/hooks/useRecords';
import { loadCategories, type Category } from '@shared/services/categories';

export function useCategories(): Category[] | undefined {
  return useRecords('categories', loadCategories);
}
