import { SESSION_KEY } from '../../src/store/persistence.js';

/** Puts the sandbox's controls beside the phone frame, and lets them switch the test login. */
export function showSandboxPanel({ secureStorage }) {
  const panel = Object.assign(document.createElement('iframe'), {
    id: 'sandbox-panel',
    title: 'Sandbox controls',
    loading: 'lazy',
    src: '/sandbox/',
  });
  document.documentElement.append(panel);

  window.addEventListener('message', async ({ source, data }) => {
    if (source !== panel.contentWindow || data.type !== 'sandbox-sign-in') return;
    const session = { token: data.token, user: data.user, lastActivityMs: Date.now() };
    await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    location.reload();
  });
}
