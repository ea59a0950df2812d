import { Alert, AppShell, Burger, Button, Group, NavLink, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, NavLink as RouterLink, Route, Routes } from 'react-router';

import { call, setToken } from '@/console/api';
import { Loading } from '@/console/components/Loaded';
import { SECTIONS, type Section } from '@/console/shell/pages';
import { endSession, type User } from '@/core/api/accounts';
import { palette } from '@/core/look/palette';

export function Frame({ user: { role, contact } }: { user: User }) {
  const { t } = useTranslation();
  const [isMenuOpen, menu] = useDisclosure();
  const sections = SECTIONS.filter(({ roles }) => role && roles.includes(role));
  const allowed = sections.flatMap(({ pages }) => pages);
  const [home] = allowed;

  return (
    <AppShell
      header={{ height: 56 }}
      navbar={{ width: 220, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding="lg"
      withBorder={false}
    >
      <AppShell.Header bg="brand" c="white" className="screen-only">
        <Group h="100%" px="md" wrap="nowrap">
          <Burger
            opened={isMenuOpen}
            onClick={menu.toggle}
            aria-label={t('shell.menu')}
            color="white"
            hiddenFrom="sm"
            size="sm"
          />
          <Text ff="heading" fz={22} fw={600} mr="auto">
            {t('shell.title')}
          </Text>
          <Text size="sm" visibleFrom="sm">
            {[contact, role && t(`shell.roles.${role}`)].filter(Boolean).join(' · ')}
          </Text>
          <Button variant="white" size="xs" onClick={signOut}>
            {t('shell.signOut')}
          </Button>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar
        bg={palette.card}
        p="sm"
        className="screen-only"
        style={{ overflowY: 'auto' }}
        onClick={menu.close}
      >
        {sections.map((section) => (
          <Menu key={section.title} {...section} />
        ))}
      </AppShell.Navbar>
      <AppShell.Main>
        <Suspense fallback={<Loading />}>
          <Routes>
            {allowed.map(({ path, Page }) => (
              <Route key={path} path={path} element={<Page />} />
            ))}
            <Route
              path="*"
              element={
                home ? (
                  <Navigate to={home.path} replace />
                ) : (
                  <Alert color="caution">{t('shell.noRole')}</Alert>
                )
              }
            />
          </Routes>
        </Suspense>
      </AppShell.Main>
    </AppShell>
  );
}

function Menu({ title, pages }: Section) {
  const { t } = useTranslation();
  return (
    <div>
      <Text size="xs" fw={700} tt="uppercase" c="gold" px="sm" pt="md" pb={4}>
        {t(title)}
      </Text>
      {pages.map(
        ({ path, title: label }) =>
          label && (
            <NavLink
              key={path}
              component={RouterLink}
              to={path}
              label={t(label)}
              variant="filled"
              bdrs="md"
            />
          ),
      )}
    </div>
  );
}

function signOut(): void {
  call(endSession).catch(() => {});
  setToken(null);
}
