/** HTML counterparts of the kit's layout, text, icon and image. Other props are CSS properties. */
import { createContext, useContext } from 'react';

import glyphMap from '../../assets/fonts/IoniconsSubset.json';
import { createUseIconProps, STONE_USE_PATHS } from '../../src/theme/stoneUseIcons';
import { colors, spacing, typography } from './theme';

export const ImageUrlContext = createContext(null);
export const ABSOLUTE_FILL = { position: 'absolute', inset: 0 };

export function Column({ tag: Tag = 'div', attributes, children, ...style }) {
  const baseStyle = {
    position: 'relative',
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
  };
  return (
    <Tag {...attributes} style={{ ...baseStyle, ...style }}>
      {children}
    </Tag>
  );
}

export function Row(props) {
  return <Column flexDirection="row" alignItems="center" gap={spacing.sm} {...props} />;
}

export function getFont(variant) {
  const { fontSize, lineHeight, fontFamily } = typography[variant];
  return `${fontSize}px/${lineHeight}px ${fontFamily},sans-serif`;
}

export function Text({ tag: Tag = 'span', variant = 'body', color = 'text', children, ...style }) {
  const baseStyle = { position: 'relative', whiteSpace: 'pre-wrap', overflowWrap: 'break-word' };
  return (
    <Tag style={{ ...baseStyle, font: getFont(variant), color: colors[color], ...style }}>
      {children}
    </Tag>
  );
}

export function Icon({ name, size = 22, color = 'text' }) {
  const style = {
    flex: 'none',
    width: size,
    font: `${size}px/1 IoniconsSubset`,
    color: colors[color],
  };
  return (
    <span aria-hidden style={style}>
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}

export function UseIcon({ stoneUse, size }) {
  return (
    <svg {...createUseIconProps(size, colors.primary)}>
      <path d={STONE_USE_PATHS[stoneUse]} />
    </svg>
  );
}

/** Only the image that `isPrimary` loads before the app's scripts. The page script starts the rest. */
export function StoneImage({ imageKey, label = '', isPrimary = false, ...style }) {
  const getImageUrl = useContext(ImageUrlContext);
  return (
    <Column overflow="hidden" background={colors.tint} {...style}>
      {Boolean(imageKey) && (
        <img
          {...{ [isPrimary ? 'src' : 'data-src']: getImageUrl(imageKey) }}
          alt={label}
          style={{ ...ABSOLUTE_FILL, width: '100%', height: '100%', objectFit: 'cover' }}
        />
      )}
    </Column>
  );
}

/** The server does not know the window's width, so it renders both layouts and CSS shows one. */
export function Breakpoint({ minWidth, narrow, wide }) {
  return (
    <>
      <style>{`.wide-layout{display:none}@media (min-width:${minWidth}px){.wide-layout{display:block}.narrow-layout{display:none}}`}</style>
      <div className="narrow-layout">{narrow}</div>
      <div className="wide-layout">{wide}</div>
    </>
  );
}
