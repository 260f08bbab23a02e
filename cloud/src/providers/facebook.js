// Facebook sign-in: the manual login flow, ending in an access token that the Graph API vouches for.
// https://developers.facebook.com/docs/facebook-login/guides/advanced/manual-flow
import { createHmac } from 'node:crypto';
import { askProvider, badToken, tokenIn, withQuery } from './calls.js';

export function facebookProvider(settings, now) {
  const {
    facebookAppId: appId,
    facebookAppSecret: secret,
    facebookGraphVersion: version,
  } = settings;
  const graph = (path, query) =>
    askProvider(withQuery(`${settings.facebookGraphUrl}/${version}/${path}`, query));
  const provenBy = (token) => ({
    access_token: token,
    appsecret_proof: createHmac('sha256', secret).update(token).digest('hex'),
  });

  return {
    dialogUrl: (state, callbackUrl) =>
      withQuery(`${settings.facebookDialogUrl}/${version}/dialog/oauth`, {
        client_id: appId,
        redirect_uri: callbackUrl,
        response_type: 'code',
        scope: 'public_profile',
        state,
      }),

    async redeem(code, callbackUrl) {
      const query = { client_id: appId, client_secret: secret, redirect_uri: callbackUrl, code };
      return tokenIn(await graph('oauth/access_token', query), 'access_token');
    },

    async identify(token) {
      const { data } = await graph('debug_token', {
        input_token: token,
        ...provenBy(`${appId}|${secret}`),
      });
      const isOurUser =
        data?.is_valid === true &&
        String(data.app_id) === appId &&
        data.type === 'USER' &&
        data.user_id;
      // A token that never expires has 0 here.
      const isCurrent = data?.expires_at === 0 || data?.expires_at * 1000 > now();
      if (!isOurUser || !isCurrent) throw badToken();
      const { name } = await graph('me', { fields: 'name', ...provenBy(token) });
      return { subject: data.user_id, name };
    },
  };
}
