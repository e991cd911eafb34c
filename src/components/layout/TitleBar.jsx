import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../common/Caption';
import { IconAction } from '../common/IconAction';
import { Typography } from '../common/Typography';

/** Back button and titles; `children` are actions at the end. */
export const TitleBar = memo(function TitleBarView({
  title,
  subtitle,
  isBranded = false,
  children,
}) {
  const navigation = useNavigation();
  const color = isBranded ? 'onHeader' : 'text';
  return (
    <View style={styles.bar}>
      <IconAction
        icon="arrow-left"
        label="Back"
        color={color}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <Typography
          variant="titleLarge"
          color={color}
          role="heading"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Caption
            color={isBranded ? 'headerSecondaryText' : 'secondaryText'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Caption>
        ) : null}
      </View>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    minHeight: 68,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -12,
  },
  titles: { flex: 1 },
});
