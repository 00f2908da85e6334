import * as f from '../builders';

const projectProposal: f.Form = {
  name: 'Project proposal',
  description: 'The case, the plan and the budget for a new project.',
  icon: 'rocket-launch',
  owner: 'executive',
  fields: [
    f.text('project', 'Project'),
    f.person('lead', 'Project lead'),
    f.dateRange('dates', 'Planned dates'),
    f.paragraph('problem', 'Problem or opportunity'),
    f.paragraph('scope', 'What is in and out of scope'),
    f.table('milestones', 'Milestones', [
      f.text('milestone', 'Milestone'),
      f.date('due', 'Due'),
      f.money('cost', 'Cost'),
    ]),
    f.total('total', 'Budget', 'milestones', 'cost'),
    f.paragraph('benefit', 'Expected benefit'),
    f.paragraph('risks', 'Main risks'),
    f.documents(),
  ],
  route: [f.manager(), f.role('finance', 'Business case review'), f.executive()],
};

const projectChange: f.Form = {
  name: 'Project change',
  description: 'Change an approved project’s scope, schedule or budget.',
  icon: 'alt-route',
  owner: 'executive',
  fields: [
    f.text('project', 'Project'),
    f.multiselect('affects', 'What changes', ['Scope', 'Schedule', 'Budget', 'Team']),
    f.paragraph('change', 'The change and its cause'),
    f.date('newEnd', 'New end date', { showIf: f.is('affects', 'Schedule') }),
    f.money('extraCost', 'Extra cost', { help: 'Enter 0 if there is none.' }),
    f.paragraph('ifRefused', 'What happens without it'),
    f.documents('Revised plan'),
  ],
  route: [
    f.manager('Sponsor approval'),
    f.role('finance', 'Budget check', f.above('extraCost', 0)),
    f.executive(f.above('extraCost', 10_000)),
  ],
};

export const projects: f.Form[] = [projectProposal, projectChange];
