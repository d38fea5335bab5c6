"""The attributes and SKUs of the product editor.

These are not WTForms fields, because nested field lists take quadratic time, and a product can
have 2,000 SKUs.
"""
