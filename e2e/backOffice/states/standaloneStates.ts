import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../support/settings';
import { submitForm } from '../steps';
import type { PageState, PageStates } from './PageState';

const RENDER_ERROR_PAGE = `
import sys
from tikra.back_office.templating import render_template
from tikra.i18n import Translator
from tikra.models import Locale

translator, status_code = Translator(Locale(sys.argv[1])), int(sys.argv[2])
sys.stdout.buffer.write(render_template("error.html", translator, {"status_code": status_code}).encode())
`;

/** Renders the template directly, because no page can make a healthy server send `status`. */
function createErrorState(status: number): PageState {
  return {
    path: '/sites',
    enter: async (page, language) => {
      const args = ['scripts/runPython.mjs', '-c', RENDER_ERROR_PAGE, language, String(status)];
      const body = execFileSync(process.execPath, args, { cwd: ROOT_DIRECTORY, stdio: 'pipe' });
      await page.route(page.url(), (route) =>
        route.fulfill({ status, body, contentType: 'text/html' }),
      );
      await page.reload();
    },
  };
}

async function submitWithoutCsrfToken(page: Page): Promise<void> {
  await page.locator('main [name=csrf_token]').evaluate((input) => input.remove());
  await submitForm(page);
}

export const STANDALONE_STATES: PageStates = {
  'Sign-in': { path: '/sign-in' },
  'Sign-in, refused': {
    path: '/sign-in',
    enter: (page) => submitForm(page, { login: 'ona@example.com', password: 'wrong-password' }),
  },
  'Error 403': { path: '/settings', enter: submitWithoutCsrfToken },
  'Error 404': { path: '/missing' },
  'Error 413': createErrorState(413),
  'Error 500': createErrorState(500),
  'Error 503': createErrorState(503),
};
