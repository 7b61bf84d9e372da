import type { ItemPage } from '@planner/client/queries/item-page';
import { useRoute, useRouter } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconButton } from '../../ui/icon-button';
import { TopBar } from '../../ui/screen';
import { MemberAvatars } from '../sharing/member-avatars';
import { ItemMenu } from './item-menu';

interface ItemTopBarProps {
  page: ItemPage;
  /** True once the large title has scrolled away. */
  showsTitle?: boolean;
  /** Starts a selection. Only an outline with rows has one. */
  onSelect?: () => void;
}

export function ItemTopBar({ page, showsTitle = false, onSelect }: ItemTopBarProps): ReactNode {
  const router = useRouter();
  const { goBack } = useAppNavigation();
  const backLabel = useBackLabel();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <TopBar
        onBack={goBack}
        backLabel={backLabel}
        title={showsTitle ? page.item.title : undefined}
      >
        <MemberAvatars rootId={page.list.rootId} />
        <IconButton
          icon={Search}
          label="Search"
          onPress={() => router.push('/search')}
          testID="item.search"
        />
        <IconButton
          icon={Ellipsis}
          label="More actions"
          onPress={() => setIsMenuOpen(true)}
          testID="item.menu"
        />
      </TopBar>
      <ItemMenu
        page={page}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onSelect={onSelect}
      />
    </>
  );
}

/** Has no menu, because an open menu would close when the loaded view replaces this bar. */
export function LoadingTopBar(): ReactNode {
  const { goBack } = useAppNavigation();
  const backLabel = useBackLabel();
  return <TopBar onBack={goBack} backLabel={backLabel} />;
}

function useBackLabel(): string {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
    return previousRoute === undefined || previousRoute.name === 'index' ? 'Lists' : 'Back';
  });
}
