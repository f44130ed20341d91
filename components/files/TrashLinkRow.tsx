import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';

export function TrashLinkRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: itemCount } = useVaultQuery(
    ['trashItemCount'],
    (vault) => vault.trash.countItems(),
    { refreshOn: ['entriesChanged'] },
  );
  const countLabel = itemCount ? t('files.itemCount', { count: itemCount }) : t('files.noItems');

  return (
    <ListRow
      isFirst
      isLast
      hasChevron
      icon={Trash2}
      title={t('files.trash.title')}
      subtitle={itemCount === undefined ? undefined : countLabel}
      onPress={() => navigation.navigate('Trash')}
    />
  );
}
