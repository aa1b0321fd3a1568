import { listObjectiveCSignatures, listRequiredKotlinOverrides } from '../checkCodegen';

describe('listObjectiveCSignatures', () => {
  it('gives a declaration and its definition the same signature', () => {
    const declaration = '- (void)buy:(NSString *)id\n    count:(double)count;';
    const definition = '- (void)buy:(NSString *)id count:(double)count\n{\n}';

    expect([declaration, definition].flatMap(listObjectiveCSignatures)).toEqual([
      '-(void)buy:(NSString*)idcount:(double)count',
      '-(void)buy:(NSString*)idcount:(double)count',
    ]);
  });
});

describe('listRequiredKotlinOverrides', () => {
  it('converts an abstract Java method', () => {
    const javaSource = 'public abstract void buy(String id, Promise promise);';

    expect(listRequiredKotlinOverrides(javaSource)).toEqual([
      'override fun buy(id: String, promise: Promise)',
    ]);
  });
});
