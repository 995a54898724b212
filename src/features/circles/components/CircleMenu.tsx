import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import type { Circle } from '@/services/circles';

import { useCircleActions } from '../hooks/useCircleActions';

export function CircleMenu({ circle }: { circle: Circle }) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { confirmCodeReplacement, confirmDeletion, confirmLeaving } = useCircleActions(circle);
  const params = { circleId: circle.id };

  const adminActions: (SheetAction | false)[] = [
    {
      icon: Pencil,
      label: t('menu.edit'),
      onPress: () => navigation.navigate('EditCircle', params),
    },
    { icon: RefreshCw, label: t('menu.replaceCode'), onPress: () => void confirmCodeReplacement() },
    circle.memberCount > 1 && {
      icon: Crown,
      label: t('menu.transfer'),
      description: t('menu.transferDescription'),
      onPress: () => navigation.navigate('CircleMembers', params),
    },
    {
      icon: Trash,
      label: t('menu.delete'),
      destructive: true,
      onPress: () => void confirmDeletion(),
    },
  ];
  const memberActions: SheetAction[] = [
    {
      icon: LogOut,
      label: t('menu.leave'),
      destructive: true,
      onPress: () => void confirmLeaving(),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('menu.open')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={circle.name}
        actions={circle.isAdmin ? adminActions : memberActions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
