{% macro render_button(label, url) %}
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top: 24px">
    <tr>
      <td class="button" align="center" height="56" style="border-radius: 16px; background: #047857">
        <a class="button" href="{{ url }}"
          style="display: block; padding: 15px; border-radius: 16px; color: #ffffff; font-size: 17px;
            font-weight: 700; text-decoration: none">{{ label }}</a>
      </td>
    </tr>
  </table>
{% endmacro %}
