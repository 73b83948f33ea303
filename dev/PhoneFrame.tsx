import type { CSSProperties, ReactNode } from 'react';

import { LIGHT_COLORS, SHADOWS } from '@/constants/theme';

export const FULL_WIDTH_PARAMETER = 'full';

/** Shows the app in an iframe, so that it reads a phone's window dimensions. */
export function PhoneFrame(): ReactNode {
  const appUrl = new URL(location.href);
  appUrl.searchParams.set(FULL_WIDTH_PARAMETER, '');
  return (
    <main style={styles.page}>
      <iframe title="Spanwise" src={appUrl.href} style={styles.phone} />
      <nav style={styles.links}>
        <a href={appUrl.href} style={styles.link}>
          Use the full width
        </a>
        <a href="?sample" style={styles.link}>
          Load sample projects
        </a>
      </nav>
    </main>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 16,
    background: LIGHT_COLORS.borderDefault,
  },
  phone: {
    width: 390,
    flex: '0 1 844px',
    minHeight: 0,
    border: 0,
    borderRadius: 28,
    boxShadow: SHADOWS.floating,
  },
  links: { display: 'flex', gap: 24 },
  link: { font: '600 14px system-ui, sans-serif', color: LIGHT_COLORS.brand },
} satisfies Record<string, CSSProperties>;
