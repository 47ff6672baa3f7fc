// The WhatsApp template that carries alerts outside the reply window. The input names the account by `id`.
import { alertTemplateChoice } from '../../../rules/alerts.js';
import { alertCarriers } from '../../channels/alerts.js';
import { channels } from '../../channels/index.js';
import { ApiError, invalid, parse } from '../../core/errors.js';
import { accountInUse } from '../channelAccounts/accounts.js';
import { callAccount } from '../channelAccounts/platformCalls.js';
import { administratorTransaction, requireAdministrator } from '../shared/actors.js';
import { templateAllowance } from './alertRoute.js';

async function accountWithTemplates(context, actor, id) {
  requireAdministrator(actor);
  const account = await accountInUse(context, actor, id);
  if (!alertCarriers[account.kind]?.canCarryAlerts) throw invalid('alert_template_not_whatsapp');
  return account;
}

async function fittingTemplates(context, account) {
  const { kind } = account;
  const approved = await callAccount(context, account, channels[kind].listTemplates).catch(
    (error) => {
      throw new ApiError(502, 'templates_unavailable', { reason: error.message });
    },
  );
  return approved.filter(alertCarriers[kind].canCarryAlerts);
}

async function view(scope, account) {
  const { translations, dailyCap, sentToday } = await templateAllowance(scope, account);
  return { template: translations[0]?.name ?? null, dailyCap, sentToday };
}

export async function describeAlertTemplate(context, actor, { id }) {
  const account = await accountWithTemplates(context, actor, id);
  const choices = new Map();
  for (const { name, language, text } of await fittingTemplates(context, account)) {
    if (!choices.has(name)) choices.set(name, { name, text, languages: [] });
    choices.get(name).languages.push(language);
  }
  return {
    ...(await view(context.store.read(actor.orgId), account)),
    choices: [...choices.values()],
  };
}

async function translationsOf(context, account, name) {
  if (name === null) return [];
  const translations = (await fittingTemplates(context, account)).filter(
    (one) => one.name === name,
  );
  if (translations.length === 0) throw invalid('alert_template_unfit', { field: 'template', name });
  return translations;
}

/** What is left out stays as it is. A `template` of null sends none. */
export async function chooseAlertTemplate(context, actor, { id, ...input }) {
  const account = await accountWithTemplates(context, actor, id);
  const { template, dailyCap } = parse(alertTemplateChoice, input);
  const translations =
    template === undefined ? undefined : await translationsOf(context, account, template);

  return administratorTransaction(context, actor, async (tx) => {
    const stored = await tx.alertTemplates.of(id);
    await tx.alertTemplates.save(id, {
      translations: translations ?? stored.translations,
      dailyCap: dailyCap ?? stored.dailyCap,
    });
    const chosen = await view(tx, account);
    await tx.audit.add('alerts.template_chosen', actor.id, {
      name: account.name,
      template: chosen.template,
      dailyCap: chosen.dailyCap,
    });
    return chosen;
  });
}
