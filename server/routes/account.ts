import { Router } from 'express';

import type { Context } from '../context';
import { transaction } from '../database';
import { deleteAccount } from '../queries/accounts';
import type { RateLimits } from '../rateLimits';
import { accountOf } from '../signIn/accessTokens';

export const accountRoutes = ({ pool }: Context, limits: RateLimits): Router =>
  Router().delete('/account', async (_request, response) => {
    const account = accountOf(response);
    await transaction(pool, (sql) => deleteAccount(sql, account));
    await limits.codesByEmail.forget(account.email);
    await limits.callsByAccount.forget(account.id);
    response.status(204).end();
  });
