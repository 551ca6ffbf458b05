export function getButton(scope, name) {
  return scope.getByRole('button', { name });
}

export function getExactButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getHeading(scope, name) {
  return scope.getByRole('heading', { name, exact: true });
}
