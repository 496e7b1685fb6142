import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';

interface HeaderProps extends PropsWithChildren {
  title?: string;
  /** In place of the Back button. */
  leading?: ReactNode;
}

export default function Header({ title, leading, children }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center justify-between gap-2 px-5 pb-2 pt-3">
      {leading ?? (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={navigation.goBack}
        />
      )}
      {title ? (
        <AppText
          role="heading"
          variant="heading"
          className="flex-1 text-center"
        >
          {title}
        </AppText>
      ) : null}
      <View className="min-w-12 flex-row items-center gap-2">{children}</View>
    </View>
  );
}
