import { Lang, parse } from '@ast-grep/napi';
import { findCaptures } from './projectFiles';

function findMethodCalls(source, moduleName) {
  return parse(Lang.JavaScript, source)
    .root()
    .findAll('$RECEIVER.$METHOD($$$)')
    .filter(call => call.getMatch('RECEIVER').text().endsWith(moduleName))
    .map(call => ({
      methodName: call.getMatch('METHOD').text(),
      argumentCount: call
        .field('arguments')
        .children()
        .filter(node => node.isNamed()).length,
    }));
}

/** Returns { moduleName, calls, eventNames } for each module that `source` takes from NativeModules. */
export function findModuleUsages(source) {
  const moduleNames = [
    ...findCaptures(source, /NativeModules\.(\w+)/g),
    ...findCaptures(source, /\{([\w\s,]+)\} = NativeModules/g).flatMap(names =>
      names.match(/\w+/g),
    ),
  ];
  return moduleNames.map(moduleName => ({
    moduleName,
    calls: findMethodCalls(source, moduleName),
    eventNames: source.includes(`NativeEventEmitter(${moduleName})`)
      ? findCaptures(source, /Listener\(\s*'(\w+)'/g)
      : [],
  }));
}

/** Returns { viewName, propNames } for each native view that `source` renders. */
export function findViewUsages(source) {
  const declarations = source.matchAll(
    /(\w+) =\s+requireNativeComponent\(\s*'(\w+)'/g,
  );
  return Array.from(declarations, ([, componentName, viewName]) => ({
    viewName,
    propNames: parse(Lang.JavaScript, source)
      .root()
      .findAll({ rule: { kind: 'jsx_attribute' } })
      .filter(node => node.parent().field('name').text() === componentName)
      .map(node => node.child(0).text())
      .filter(propName => propName !== 'style'),
  }));
}
